from emcee_server.database import db
from emcee_server.gifts.export import build_gift_export_queries
from tests.gifts.client import GiftsClient


def test_each_section_holds_only_the_users_own_rows(chat, sam, noor, ines):
    for user in (sam, noor):
        client = GiftsClient(chat, user)
        client.add_vote(client.add_idea(title=user.display_name))
        client.add_wish(title=user.display_name)
        client.claim_wish(GiftsClient(chat, ines).add_wish(title=user.display_name))
        client.add_split([user], title=user.display_name)

    queries = build_gift_export_queries(sam.id).values()

    assert [[row.title for row in db.session.execute(query)] for query in queries] == [["Sam"]] * 6
