from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandError, CommandParser

from kitproof.audit_chain.printed_heads import PrintedHeadStatus, compare_printed_head, parse_printed_hash
from kitproof.audit_chain.selectors import ChainLink
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.core.models import WriteCounter

PRINTED_HEAD_ERRORS = {
    PrintedHeadStatus.DIFFERS: "Entry {sequence} does not have the printed hash.",
    PrintedHeadStatus.AFTER_HEAD: "The chain ends before entry {sequence}.",
    PrintedHeadStatus.BEFORE_CHECKPOINT: "Entry {sequence} is before the retention checkpoint.",
}


class Command(BaseCommand):
    help = "Recompute the audit hash chains. The exit status is 1 if a chain or a printed head is invalid."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--organisation", type=UUID, help="The default is every organisation.")
        parser.add_argument("--sequence", type=int, help="The entry number in a PDF's footer.")
        parser.add_argument("--hash", type=parse_printed_hash, help="16 to 64 digits of the footer's hash.")

    def handle(self, *arguments: Any, **options: Any) -> None:
        counters = WriteCounter.objects.select_related("organisation").order_by("organisation__name")
        if options["organisation"]:
            counters = counters.filter(pk=options["organisation"])
            if not counters:
                raise CommandError(f"No organisation has the id {options['organisation']}.")
        if (options["sequence"] is None) != (options["hash"] is None):
            raise CommandError("--sequence and --hash must be given together.")
        if options["hash"] and len(counters) != 1:
            raise CommandError("--sequence and --hash need --organisation.")

        invalid_count = sum(not self.verify_chain(counter) for counter in counters)
        if invalid_count:
            raise CommandError(f"{invalid_count} of {len(counters)} audit chains failed verification.")
        if options["hash"]:
            self.verify_printed_head(counters[0].pk, ChainLink(options["sequence"], options["hash"]))

    def verify_chain(self, counter: WriteCounter) -> bool:
        result = verify_audit_chain(counter.pk)
        outcome = (
            f"valid, {result.entry_count} entries, head {result.head_sequence} {result.head_hash}"
            if result.is_chain_valid
            else f"invalid at entry {result.first_invalid_sequence}"
        )
        self.stdout.write(f"{counter.organisation.name} ({counter.pk}): {outcome}")
        return result.is_chain_valid

    def verify_printed_head(self, organisation_id: UUID, printed_head: ChainLink) -> None:
        status = compare_printed_head(organisation_id, printed_head)
        if status != PrintedHeadStatus.MATCHES:
            raise CommandError(PRINTED_HEAD_ERRORS[status].format(sequence=printed_head.sequence))
        self.stdout.write(f"Entry {printed_head.sequence} has the printed hash.")
