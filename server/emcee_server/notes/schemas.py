from marshmallow import fields

from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_NOTE_LENGTH = 200


class NoteTextSchema(RequestSchema):
    text = UserText(max_length=MAX_NOTE_LENGTH, required=True)


class NewNoteSchema(NoteTextSchema):
    client_id = fields.UUID(required=True)


class NoteSchema(ResponseSchema):
    id = fields.UUID()
    author_id = fields.UUID()
    text = fields.String()
    created_at = fields.AwareDateTime()
