from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandError, CommandParser

from kitproof.audit_chain.printed_heads import PrintedHeadStatus, compare_printed_head, parse_printed_hash
from kitproof.audit_chain.selectors import ChainLink
from kitproof.core.models import WriteCounter
from kitproof.verification.services import verify_organisation

PRINTED_HEAD_ERRORS = {
    PrintedHeadStatus.DIFFERS: "Entry {sequence} does not have the printed hash.",
    PrintedHeadStatus.AFTER_HEAD: "The chain ends before entry {sequence}.",
    PrintedHeadStatus.BEFORE_CHECKPOINT: "Entry {sequence} is before the retention checkpoint.",
}


class Command(BaseCommand):
    help = (
        "Verify the audit chains, records and files, and a printed head. The exit status is 1 on a mismatch."
    )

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

        invalid_count = sum(not self.report_verification(counter) for counter in counters)
        if invalid_count:
            raise CommandError(f"{invalid_count} of {len(counters)} organisations failed verification.")
        if options["hash"]:
            self.verify_printed_head(counters[0].pk, ChainLink(options["sequence"], options["hash"]))

    def report_verification(self, counter: WriteCounter) -> bool:
        """Verify one organisation, print the result, and return whether it is valid."""
        result = verify_organisation(counter.pk)
        chain = result.chain
        outcome = (
            f"valid, {chain.entry_count} entries, head {chain.head_sequence} {chain.head_hash}"
            if result.is_chain_valid
            else f"invalid at entry {result.first_invalid_sequence}"
        )
        self.stdout.write(f"{counter.organisation.name} ({counter.pk}): {outcome}")
        if not result.is_checkpoint_valid:
            self.stdout.write("  checkpoint: not made by retention, or signed with another SECRET_KEY")
        if result.stored_heads:
            self.stdout.write(f"  stored heads: {result.stored_heads.status}")
        for mismatch in result.mismatches:
            self.stdout.write(f"  {mismatch.entity} {mismatch.entity_id}: {mismatch.reason}")
        return result.is_chain_valid and result.are_records_valid

    def verify_printed_head(self, organisation_id: UUID, printed_head: ChainLink) -> None:
        status = compare_printed_head(organisation_id, printed_head)
        if status != PrintedHeadStatus.MATCHES:
            raise CommandError(PRINTED_HEAD_ERRORS[status].format(sequence=printed_head.sequence))
        self.stdout.write(f"Entry {printed_head.sequence} has the printed hash.")
