from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_closing
from emcee_server.places.cities import City
from emcee_server.places.signals import shows_imported
from emcee_server.plans.service import withdraw_from_plans
from emcee_server.plans.show_changes import apply_show_changes


@account_closing.connect
def withdraw_closing_account(user: User) -> None:
    withdraw_from_plans(user.id)


@shows_imported.connect
def update_plans_for_shows(city: City) -> None:
    apply_show_changes(city.id)
