"""The digest and signature formats. Changing them invalidates every stored attestation."""

import json
from hashlib import sha256

from django.utils.crypto import constant_time_compare, salted_hmac

from kitproof.verification.models import Attestation, RecordBaseline

SIGNING_SALT = "kitproof.verification.attestation"


def compute_digest(*values: object) -> str:
    return sha256(json.dumps(values, sort_keys=True, default=str).encode()).hexdigest()


def compute_baseline_digest(baseline: RecordBaseline) -> str:
    header = [baseline.entity, baseline.entity_id, baseline.sequence, baseline.is_complete]
    return compute_digest(*header, baseline.salt, baseline.content)


def compute_attestation_digest(attestation: Attestation) -> str:
    return compute_digest(attestation.organisation_id, attestation.kind, attestation.content)


def compute_signature(attestation: Attestation) -> str:
    return salted_hmac(SIGNING_SALT, compute_attestation_digest(attestation), algorithm="sha256").hexdigest()


def has_valid_signature(attestation: Attestation) -> bool:
    return constant_time_compare(attestation.signature, compute_signature(attestation))
