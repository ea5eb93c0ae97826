import schemathesis
from django.conf import settings

# The tests send real credentials instead of generated ones.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
API_SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=CONFIG)

OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok()
    for result in API_SCHEMA.get_all_operations()
}
