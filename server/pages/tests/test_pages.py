import pytest


@pytest.mark.parametrize("url_field", ["privacyUrl", "termsUrl", "supportUrl"])
def test_configured_page_shows_the_operator_contact(anonymous_client, settings, url_field):
    settings.OPERATOR_EMAIL = "help@operator.example"
    page_url = anonymous_client.get("/config").json()[url_field]

    assert "mailto:help@operator.example" in anonymous_client.get(page_url).text


def test_operator_name_is_escaped(anonymous_client, settings):
    settings.OPERATOR_NAME = "Oak & <Ember>"

    assert "Oak &amp; &lt;Ember&gt;" in anonymous_client.get("/terms").text


def test_terms_exclude_employment_and_agency(anonymous_client):
    assert "creates no employment or agency link" in anonymous_client.get("/terms").text
