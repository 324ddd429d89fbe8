"""Amounts are integers in the minor unit of an ISO 4217 currency."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel.core import get_global
from babel.numbers import format_currency, get_currency_name, get_territory_currencies

# Exact as a JavaScript number, also when a split's payments are added up.
MAX_AMOUNT = 10**12 - 1

# Fixed, so that the OpenAPI document does not depend on the day it is generated.
_CURRENCY_LIST_DATE = date(2026, 1, 1)
CURRENCY_CODES = sorted(
    {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory, _CURRENCY_LIST_DATE)
    }
)

# Babel's precisions are CLDR's display conventions, which differ from ISO 4217 for IQD and others.
_FRACTION_DIGIT_EXCEPTIONS = {
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"], 0),
    **dict.fromkeys(["PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"], 0),
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], 3),
}


@dataclass(frozen=True)
class Currency:
    code: str

    @property
    def name(self) -> str:
        return get_currency_name(self.code, locale="en")

    @property
    def fraction_digits(self) -> int:
        return _FRACTION_DIGIT_EXCEPTIONS.get(self.code, 2)

    def convert_to_major_units(self, amount: int) -> Decimal:
        return Decimal(amount).scaleb(-self.fraction_digits)

    def format_amount(self, amount: int) -> str:
        """Example: "€1,250.00" for 125000."""
        pattern = f"¤#,##0.{'0' * self.fraction_digits}".rstrip(".")
        major_units = self.convert_to_major_units(amount)
        return format_currency(major_units, self.code, pattern, "en_US", currency_digits=False)

    def convert_to_minor_units(self, major_units: float) -> int:
        return round(Decimal(major_units).scaleb(self.fraction_digits))


def calculate_shares(total: int, payer_count: int) -> list[int]:
    """Divide `total` equally, rounding down. The first payer takes the remainder."""
    share, remainder = divmod(total, payer_count)
    return [share + remainder] + [share] * (payer_count - 1)
