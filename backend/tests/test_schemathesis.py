import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.export_openapi import build_openapi_schema

schema = schemathesis.openapi.from_dict(build_openapi_schema(), config=schemathesis.Config(seed=1))


@schema.parametrize()
@hypothesis.settings(
    max_examples=15,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_requests_get_documented_responses_and_no_5xx(case, phone):
    case.call_and_validate(
        base_url=phone.server.url,
        headers=phone.headers,
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
