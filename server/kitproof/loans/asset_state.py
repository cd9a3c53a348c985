from django.db.models import Min

from kitproof.assets.models import Asset
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.loans.models import Loan
from kitproof.writes.transaction import Write


def refresh_loan_due_at(write: Write, asset: Asset) -> None:
    """Copy the earliest due time of the open loans to `asset`, which also derives its status again."""
    open_loans = Loan.unscoped.filter(asset=asset, returned_at=None)
    loan_due_at = open_loans.aggregate(earliest=Min("due_at"))["earliest"]
    store_asset_facts(write, {asset: AssetFacts(loan_due_at=loan_due_at)})
