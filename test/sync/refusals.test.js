import {buildCreateOverlay} from '@domain/overlays';
import {findRefusal} from '@sync/queries/refusals';
import {buildEntry, buildErrorResponse, startEngine} from './support';

test.each([
  ['inspection', 'record'],
  ['issue', 'record'],
  ['annotation', 'dependency'],
  ['loan', null],
])(
  'with a refused inspection, its issue, its annotation and a pending loan, the refusal of the %s is %s',
  async (recordId, expectedRefusal) => {
    const {database, server, submitEntries} = await startEngine();
    server.handlersByUrl['/inspection'] = () => buildErrorResponse(403);
    server.handlersByUrl['/loan'] = () => buildErrorResponse(500);

    await submitEntries([
      buildEntry('inspection', {
        overlays: [buildCreateOverlay('issue', {id: 'issue'})],
      }),
      buildEntry('annotation', {dependencyId: 'inspection'}),
      buildEntry('loan'),
    ]);

    expect(await findRefusal(database, recordId)).toBe(expectedRefusal);
  },
);
