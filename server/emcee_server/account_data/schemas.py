from marshmallow import fields

from emcee_server.accounts.schemas import AccountSchema
from emcee_server.schemas import ResponseSchema


class AccountExportSchema(ResponseSchema):
    format_version = fields.Integer()
    exported_at = fields.AwareDateTime()
    account = fields.Nested(AccountSchema)
    sections = fields.Dict(keys=fields.String(), values=fields.List(fields.Dict()))


class ArchiveLinkSchema(ResponseSchema):
    url = fields.String(metadata={"description": "Signed, and relative to the server's origin."})
    file_name = fields.String()
