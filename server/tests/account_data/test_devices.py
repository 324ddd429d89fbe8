from emcee_server.accounts.sessions import start_session
from tests.support.clients import ApiClient


def get_device_id(client):
    return client.get("/me/devices").json["currentDeviceId"]


def test_list_holds_only_the_callers_devices(sam, noor):
    start_session(noor.id, "Pixel 9")
    start_session(sam.id, "iPad")
    client = ApiClient(token=start_session(sam.id, "iPhone 17"))

    devices = client.get("/me/devices").json["devices"]

    assert [device["deviceName"] for device in devices] == ["iPhone 17", "iPad"]


def test_signing_out_a_device_revokes_only_its_token(sam):
    phone, tablet = ApiClient(sam), ApiClient(sam)

    phone.delete(f"/me/devices/{get_device_id(tablet)}")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_another_users_device_cannot_be_signed_out(sam, noor):
    device_id = get_device_id(ApiClient(sam))

    assert ApiClient(noor).delete(f"/me/devices/{device_id}").status_code == 404
