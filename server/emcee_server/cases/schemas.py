from marshmallow import fields

from emcee_server.cases.models import CaseStatus
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_STATEMENT_LENGTH = 1000


class CaseStatementSchema(RequestSchema):
    statement = UserText(max_length=MAX_STATEMENT_LENGTH, is_multiline=True, required=True)


class CaseSideSchema(ResponseSchema):
    user_id = fields.UUID()
    statement = fields.String(allow_none=True)


class CaseSchema(ResponseSchema):
    id = fields.UUID()
    chat_id = fields.UUID()
    status = fields.Enum(CaseStatus, by_value=True)
    question = fields.String(attribute="question_message.text")
    opened_by_id = fields.UUID(attribute="question_message.author_id", allow_none=True)
    sides = fields.List(fields.Nested(CaseSideSchema))


class OpenCaseSchema(ResponseSchema):
    case = fields.Nested(CaseSchema, allow_none=True)
