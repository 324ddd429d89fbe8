from marshmallow import fields

from emcee_server.attachments.models import AttachmentKind
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_FILE_NAME_LENGTH = 255


class UploadQuerySchema(RequestSchema):
    client_id = fields.UUID(required=True)
    file_name = UserText(max_length=MAX_FILE_NAME_LENGTH, required=True)
    is_voice = fields.Boolean()


class DownloadQuerySchema(RequestSchema):
    token = fields.String(required=True)


class AttachmentSchema(ResponseSchema):
    """It holds no URL, so a cached message never goes stale."""

    id = fields.UUID()
    kind = fields.Enum(AttachmentKind, by_value=True)
    file_name = fields.String()
    content_type = fields.String()
    byte_count = fields.Integer()
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    duration_ms = fields.Integer(allow_none=True)
    waveform = fields.List(fields.Integer())


class AttachmentLinksSchema(ResponseSchema):
    """Signed URLs, relative to the server's origin."""

    url = fields.String()
    thumbnail_url = fields.String(allow_none=True)
