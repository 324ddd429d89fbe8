import re
from typing import Any

from marshmallow import fields, validate

from emcee_server.gifts.money import CURRENCY_CODES, MAX_AMOUNT
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_TITLE_LENGTH = 80
MAX_URL_LENGTH = 2000
MAX_HINT_LENGTH = 200
MAX_PAYER_COUNT = 200


class Amount(fields.Integer):
    """Minor units of a currency."""

    def __init__(self, *, minimum: int = 1, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, MAX_AMOUNT), **kwargs)


class CurrencyCode(fields.String):
    def __init__(self) -> None:
        super().__init__(required=True, validate=validate.OneOf(CURRENCY_CODES))


class WebUrl(UserText):
    """An http(s) URL without credentials, which could disguise its host."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_URL_LENGTH, **kwargs)
        self.validators += [
            validate.URL(schemes={"http", "https"}),
            validate.Regexp(r"^https?://[^/?#@\\]+([/?#]|$)", re.IGNORECASE),
        ]


class GiftItemInputSchema(RequestSchema):
    title = UserText(max_length=MAX_TITLE_LENGTH, required=True)
    price = Amount(load_default=None)
    currency_code = CurrencyCode()
    url = WebUrl(load_default=None)


class NewWishSchema(GiftItemInputSchema):
    client_id = fields.UUID(required=True)


class NewGiftIdeaSchema(NewWishSchema):
    recipient_id = fields.UUID(load_default=None)


class GiftSplitInputSchema(RequestSchema):
    title = UserText(max_length=MAX_TITLE_LENGTH, required=True)
    total = Amount(required=True)
    currency_code = CurrencyCode()
    collector_id = fields.UUID(required=True)
    payer_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_PAYER_COUNT)
    )


class NewGiftSplitSchema(GiftSplitInputSchema):
    client_id = fields.UUID(required=True)
    recipient_id = fields.UUID(load_default=None)


class GiftPaymentSchema(RequestSchema):
    paid_amount = Amount(minimum=0, required=True)


class GiftSuggestionRequestSchema(RequestSchema):
    recipient_id = fields.UUID(load_default=None)
    budget = Amount(required=True)
    currency_code = CurrencyCode()
    hint = UserText(max_length=MAX_HINT_LENGTH, min_length=0, load_default="")


class CurrencySchema(ResponseSchema):
    code = CurrencyCode()
    name = fields.String()
    fraction_digits = fields.Integer()


class GiftItemSchema(ResponseSchema):
    id = fields.UUID()
    author_id = fields.UUID()
    title = fields.String()
    price = fields.Integer(allow_none=True)
    currency = fields.Nested(CurrencySchema)
    url = fields.String(allow_none=True)


class GiftIdeaSchema(GiftItemSchema):
    recipient_id = fields.UUID(allow_none=True)
    voter_ids = fields.List(fields.UUID())


class ClaimableWishSchema(GiftItemSchema):
    claimed_by_id = fields.UUID(allow_none=True)


class GiftShareSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID(allow_none=True)
    is_payer = fields.Boolean()
    amount = fields.Integer()
    paid_amount = fields.Integer()
    owed_amount = fields.Integer()


class GiftSplitSchema(ResponseSchema):
    id = fields.UUID()
    author_id = fields.UUID(allow_none=True)
    recipient_id = fields.UUID(allow_none=True)
    collector_id = fields.UUID(allow_none=True)
    title = fields.String()
    total = fields.Integer()
    currency = fields.Nested(CurrencySchema)
    shares = fields.List(fields.Nested(GiftShareSchema))


class GiftBoardSchema(ResponseSchema):
    ideas = fields.List(fields.Nested(GiftIdeaSchema))
    # The caller's wishes use a schema that has no claim field.
    own_wishes = fields.List(fields.Nested(GiftItemSchema))
    other_wishes = fields.List(fields.Nested(ClaimableWishSchema))
    splits = fields.List(fields.Nested(GiftSplitSchema))


class GiftSuggestionSchema(ResponseSchema):
    title = fields.String()
    reason = fields.String()
    price = fields.Integer()
