import {listRecords} from '../../e2e/support/api';

const defineList = (path, kind, authorFieldName = 'authorId') => ({
  path,
  convertRecord: record => ({
    ...record,
    kind,
    authorId: record[authorFieldName],
  }),
});

/** The API shows no id for a return, so its signature identifies it. Its author is always its signer here. */
const convertLoan = loan => {
  const returns = [
    {signatureKey: loan.returnSignatureKey, signerId: loan.returnSignerId},
    ...loan.duplicateReturns,
  ];
  return [
    {kind: 'loan', id: loan.id, authorId: loan.issuedBy},
    ...returns
      .filter(({signatureKey}) => signatureKey)
      .map(({signatureKey, signerId}) => ({
        kind: 'loanReturn',
        id: signatureKey,
        authorId: signerId,
      })),
  ];
};

/** Only the audit trail names the user who added an outside borrower. */
const convertAuditEntry = ({action, entityId, actorId}) =>
  action === 'borrower_added'
    ? {kind: 'borrower', id: entityId, authorId: actorId}
    : [];

const RECORD_LISTS = [
  defineList('/annotations', 'annotation'),
  defineList('/inspections', 'inspection', 'userId'),
  defineList('/issues', 'issue', 'reportedBy'),
  defineList('/missing-reports', 'missingReport'),
  defineList('/stocktakes', 'stocktake'),
  defineList('/transfers', 'transfer'),
  {path: '/loans', convertRecord: convertLoan},
  {
    path: '/audit-entries',
    filters: {entity: 'user'},
    convertRecord: convertAuditEntry,
  },
];

/** Returns the `{kind, id, authorId, isBlocking?}` of every field record in the organisation of `admin`. */
export const listStoredRecords = async admin => {
  const records = [];
  for (const {path, filters, convertRecord} of RECORD_LISTS) {
    const query = new URLSearchParams({...filters, pageSize: 200});
    const results = await listRecords(admin, `${path}?${query}`);
    records.push(...results.flatMap(convertRecord));
  }
  return records;
};
