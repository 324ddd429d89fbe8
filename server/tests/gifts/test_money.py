import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from emcee_server.gifts.money import CURRENCY_CODES, MAX_AMOUNT, Currency, calculate_shares
from emcee_server.gifts.schemas import MAX_PAYER_COUNT


@pytest.mark.parametrize(
    ("code", "total", "expected_shares"),
    [
        ("EUR", 10.00, ["3.34", "3.33", "3.33"]),
        ("EUR", 0.10, ["0.10"] + ["0.00"] * 11),
        ("JPY", 1000, ["334", "333", "333"]),
        ("IQD", 10, ["3.334", "3.333", "3.333"]),
    ],
)
def test_first_payer_takes_the_remainder(code, total, expected_shares):
    currency = Currency(code)

    shares = calculate_shares(currency.convert_to_minor_units(total), len(expected_shares))

    assert [str(currency.convert_to_major_units(share)) for share in shares] == expected_shares


@settings(max_examples=50)
@given(total=st.integers(1, MAX_AMOUNT), payer_count=st.integers(1, MAX_PAYER_COUNT))
def test_shares_are_never_negative_and_sum_to_the_total_in_every_currency(total, payer_count):
    shares = calculate_shares(total, payer_count)

    for currency in map(Currency, CURRENCY_CODES):
        amounts = [currency.convert_to_major_units(share) for share in shares]
        assert min(amounts) >= 0
        assert sum(amounts) == currency.convert_to_major_units(total)


@pytest.mark.parametrize(
    ("code", "expected_text"), [("EUR", "€1,250.00"), ("JPY", "¥125,000"), ("IQD", "IQD125.000")]
)
def test_amount_is_formatted_with_its_currencys_digits(code, expected_text):
    assert Currency(code).format_amount(125000) == expected_text
