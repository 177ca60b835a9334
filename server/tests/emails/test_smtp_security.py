import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from tests.accounts import generate_email
from tests.mail_sink import run_mail_sink
from tickbook.core.settings import SmtpSettings

CREDENTIALS = {"smtp_username": "tickbook", "smtp_password": "smtp password"}


def authenticate(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"tickbook", b"smtp password"), handled=False)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, beside its key."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout smtp.key -out smtp.pem "
        "-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "smtp.pem"


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    return context


@pytest.fixture
async def starttls_sink(tls_context):
    async with run_mail_sink(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    ) as sink:
        yield sink


@pytest.fixture
def count_deliveries(admin, mailbox):
    async def send_invite(sink, **settings):
        await admin.post("/invites", json={"email": generate_email(), "role": "staff"})
        await mailbox.send_outbox(sink.create_settings(**{"smtp_security": "starttls"} | settings))
        return len(sink.messages)

    return send_invite


async def test_starttls_with_authentication(count_deliveries, starttls_sink, certificate_path):
    assert await count_deliveries(starttls_sink, smtp_ca_file=certificate_path, **CREDENTIALS) == 1


async def test_implicit_tls(count_deliveries, tls_context, certificate_path):
    async with run_mail_sink(tls_context) as sink:
        assert await count_deliveries(sink, smtp_security="tls", smtp_ca_file=certificate_path) == 1


async def test_wrong_password_is_logged_without_its_value(
    count_deliveries, starttls_sink, certificate_path, caplog
):
    credentials = CREDENTIALS | {"smtp_password": "wrong password"}
    assert await count_deliveries(starttls_sink, smtp_ca_file=certificate_path, **credentials) == 0
    assert "SMTPAuthenticationError" in caplog.text
    assert "wrong password" not in caplog.text


async def test_untrusted_certificate_gets_no_email(count_deliveries, starttls_sink):
    assert await count_deliveries(starttls_sink, **CREDENTIALS) == 0


async def test_server_without_starttls_gets_no_email(count_deliveries, mailbox):
    assert await count_deliveries(mailbox.sink) == 0


def test_starttls_is_the_default():
    assert SmtpSettings.model_fields["smtp_security"].default == "starttls"


async def test_username_needs_a_password(mailbox):
    with pytest.raises(ValidationError, match="SMTP_USERNAME and SMTP_PASSWORD"):
        mailbox.sink.create_settings(smtp_username="tickbook")
