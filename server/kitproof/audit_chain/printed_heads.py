"""The chain head that a PDF prints, and its comparison with today's chain."""

import re
from textwrap import wrap
from uuid import UUID

from django.db import models

from kitproof.audit_chain.selectors import ChainLink, get_chain_checkpoint, get_chain_head
from kitproof.audit_chain.verification import read_link

HASH_GROUP_LENGTH = 8
HASH_PREFIX_PATTERN = re.compile(r"[0-9a-f]{16,64}")


class PrintedHeadStatus(models.TextChoices):
    MATCHES = "matches"
    DIFFERS = "differs"
    AFTER_HEAD = "after_head"
    BEFORE_CHECKPOINT = "before_checkpoint"


def format_printed_hash(chain_hash: str) -> str:
    return " ".join(wrap(chain_hash, HASH_GROUP_LENGTH))


def parse_printed_hash(text: str) -> str:
    hash_prefix = "".join(text.split()).lower()
    if not HASH_PREFIX_PATTERN.fullmatch(hash_prefix):
        raise ValueError("The hash must have 16 to 64 hexadecimal digits.")
    return hash_prefix


def compare_printed_head(organisation_id: UUID, printed_head: ChainLink) -> PrintedHeadStatus:
    """`printed_head.hash` may be a prefix. A match proves nothing unless the chain is also valid."""
    sequence, hash_prefix = printed_head
    checkpoint = get_chain_checkpoint(organisation_id)
    if sequence < checkpoint.sequence:
        return PrintedHeadStatus.BEFORE_CHECKPOINT
    if sequence > get_chain_head(organisation_id).sequence:
        return PrintedHeadStatus.AFTER_HEAD
    link = checkpoint if sequence == checkpoint.sequence else read_link(organisation_id, sequence)
    return PrintedHeadStatus.MATCHES if link.hash.startswith(hash_prefix) else PrintedHeadStatus.DIFFERS
