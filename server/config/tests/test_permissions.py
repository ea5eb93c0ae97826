import pytest
from rest_framework.status import is_success

from config.tests.access_rules import ACCESS_RULES, SUCCESS
from config.tests.api_schema import OPERATIONS
from config.tests.callers import CLIENT_BUILDERS
from core.tests.helpers import reload_record, roll_back_changes
from profiles.tests.requests import upload_photo

UNRELATED_CALLERS = ["unapproved", "other_therapist", "other_spa_key"]


@pytest.fixture
def send_example(operation_id, example, membership):
    """A function that sends the example as one caller, then rolls back every change."""
    operation = OPERATIONS[operation_id]

    def send_as_caller(caller):
        with roll_back_changes():
            client = CLIENT_BUILDERS[caller](reload_record(membership))
            if operation_id == "replacePhoto":
                return upload_photo(client, example.body["photo"])
            send_request = getattr(client, operation.method.lower())
            path = operation.path.format(**example.path_parameters)
            return send_request(path, example.body or example.query)

    return send_as_caller


def get_status(response):
    return SUCCESS if is_success(response.status_code) else response.status_code


def test_every_operation_has_an_access_rule():
    assert ACCESS_RULES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_each_caller_gets_the_status_of_the_access_rule(operation_id, send_example):
    statuses = {caller: get_status(send_example(caller)) for caller in CLIENT_BUILDERS}

    assert statuses == dict.fromkeys(CLIENT_BUILDERS, 401) | ACCESS_RULES[operation_id]


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_unrelated_callers_learn_no_identifier_of_the_owner(send_example, example, records):
    # A refusal may quote an identifier that the request itself contains.
    unknown_identifiers = [value for value in vars(records).values() if value not in repr(example)]

    bodies = "".join(send_example(caller).text for caller in UNRELATED_CALLERS)

    assert [identifier for identifier in unknown_identifiers if identifier in bodies] == []
