"""Turning two-step sign-in on and off."""

import secrets
from uuid import UUID

from tickbook.auth.context import Context, SecurityContext
from tickbook.auth.service import confirm_password
from tickbook.auth.sessions import Caller, revoke_sessions
from tickbook.core.errors import ConflictError, InvalidInputError
from tickbook.firms.models import Firm
from tickbook.members.models import Member, Role
from tickbook.members.service import lock_member
from tickbook.two_step.credentials import (
    create_totp,
    delete_credential,
    generate_recovery_codes,
    redeem_totp_code,
)
from tickbook.two_step.models import TwoStepCredential
from tickbook.two_step.schemas import RecoveryCodes, TwoStepSetup, TwoStepStatus

_SEED_BYTE_COUNT = 32


async def read_status(context: Context) -> TwoStepStatus:
    credential = await context.session.get(TwoStepCredential, context.caller.uid)
    code_count = len(credential.recovery_code_hashes) if credential else 0
    return TwoStepStatus(recovery_code_count=code_count)


async def start_setup(security: SecurityContext, caller: Caller, password: str) -> TwoStepSetup:
    """Issue a secret. An authenticator that is in use stays valid until `finish_setup`."""
    member = await confirm_password(security, caller, password)
    credential = await security.session.get(TwoStepCredential, member.uid)
    if credential is None:
        credential = TwoStepCredential(member_uid=member.uid)
        security.session.add(credential)
    credential.pending_seed = secrets.token_bytes(_SEED_BYTE_COUNT)
    codes, credential.pending_recovery_code_hashes = generate_recovery_codes(security.settings)
    totp = create_totp(security.settings, credential.pending_seed)
    otpauth_url = totp.provisioning_uri(member.email, issuer_name="Tickbook")
    return TwoStepSetup(secret=totp.secret, otpauth_url=otpauth_url, recovery_codes=codes)


async def finish_setup(context: Context, security: SecurityContext, code: str) -> None:
    member = await lock_member(context, context.caller.uid)
    credential = await context.session.get(TwoStepCredential, member.uid)
    if credential is None or credential.pending_seed is None:
        raise ConflictError("two_step_not_started", "POST /two-step/setup must come first")
    credential.seed, credential.pending_seed = credential.pending_seed, None
    credential.recovery_code_hashes = credential.pending_recovery_code_hashes
    credential.pending_recovery_code_hashes = []
    credential.last_used_timecode = 0
    if not redeem_totp_code(security, credential, code):
        raise InvalidInputError("invalid_two_step_code", "code is wrong", field="code")
    member.two_step_enabled = True
    await revoke_sessions(context.session, member, kept_session_id=context.caller.session_id)


async def regenerate_recovery_codes(
    security: SecurityContext, caller: Caller, password: str
) -> RecoveryCodes:
    member = await confirm_password(security, caller, password)
    if not member.two_step_enabled:
        raise ConflictError("two_step_not_enabled", "twoStepEnabled is false")
    credential = await security.session.get_one(TwoStepCredential, member.uid)
    codes, credential.recovery_code_hashes = generate_recovery_codes(security.settings)
    return RecoveryCodes(recovery_codes=codes)


async def disable_two_step(security: SecurityContext, caller: Caller, password: str) -> None:
    member = await confirm_password(security, caller, password)
    firm = await security.session.get_one(Firm, member.firm_id)
    if firm.require_two_step and member.role is not Role.CLIENT:
        raise ConflictError("two_step_required_by_firm", f"Firm {firm.id} has requireTwoStep set")
    await delete_credential(security.session, member)


async def reset_two_step(context: Context, uid: UUID) -> Member:
    """Remove the authenticator of another member, who has lost it, and sign them out."""
    if uid == context.caller.uid:
        raise ConflictError("own_two_step_reset", "uid must not be the caller's")
    member = await lock_member(context, uid)
    await delete_credential(context.session, member)
    await revoke_sessions(context.session, member)
    return member
