from uuid import uuid4

from tests.support.clients import ApiClient

ITEM = {"title": "Film camera", "price": 8500, "currencyCode": "EUR"}


def build_terms(payers, **fields):
    """The first payer collects."""
    payer_ids = [str(payer.id) for payer in payers]
    terms = {"title": "Pottery class", "total": 1000, "currencyCode": "EUR"}
    return terms | {"collectorId": payer_ids[0], "payerIds": payer_ids} | fields


class GiftsClient:
    """One member's requests to one chat's gifts. Each method returns the response body."""

    def __init__(self, chat, user):
        self._path = f"/chats/{chat.id}/gifts"
        self._client = ApiClient(user)

    def request(self, method, path, body=None):
        return self._client.request(method, self._path + path, body).get_json(silent=True)

    def fetch_board(self):
        return self.request("GET", "")

    def add_idea(self, recipient=None, **fields):
        return self._add_entry("/ideas", ITEM | _name_recipient(recipient) | fields)

    def add_wish(self, **fields):
        return self._add_entry("/wishes", ITEM | fields)

    def add_split(self, payers, recipient=None, **fields):
        return self._add_entry(
            "/splits", build_terms(payers, **fields) | _name_recipient(recipient)
        )

    def edit_split(self, split, payers, **fields):
        return self.request("PUT", f"/splits/{split['id']}", build_terms(payers, **fields))

    def add_vote(self, idea):
        return self.request("PUT", f"/ideas/{idea['id']}/vote")

    def claim_wish(self, wish):
        return self.request("PUT", f"/wishes/{wish['id']}/claim")

    def record_payment(self, split, share_index, paid_amount):
        path = f"/splits/{split['id']}/shares/{split['shares'][share_index]['id']}/payment"
        return self.request("PUT", path, {"paidAmount": paid_amount})

    def request_suggestions(self, recipient):
        body = {"budget": 5000, "currencyCode": "EUR"} | _name_recipient(recipient)
        return self.request("POST", "/suggestions", body)

    def _add_entry(self, path, body):
        return self.request("POST", path, {"clientId": str(uuid4())} | body)


def _name_recipient(recipient):
    return {"recipientId": recipient and str(recipient.id)}
