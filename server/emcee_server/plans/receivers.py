from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_closing
from emcee_server.plans.service import withdraw_from_plans


@account_closing.connect
def withdraw_closing_account(user: User) -> None:
    withdraw_from_plans(user.id)
