from marshmallow import fields

from emcee_server.moderation.models import ReportReason
from emcee_server.schemas import RequestSchema, UserText

MAX_DETAILS_LENGTH = 1000


class NewReportSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    details = UserText(
        min_length=0, max_length=MAX_DETAILS_LENGTH, is_multiline=True, required=True
    )
