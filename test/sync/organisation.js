import {randomUUID} from 'node:crypto';
import {listRecords, registerAdmin} from '../e2e/support/api';

/** A new organisation on the real server at `apiUrl`, with a checklist of one critical item. */
export const createOrganisation = async apiUrl => {
  const admin = await registerAdmin(apiUrl);
  const [site] = await listRecords(admin, '/sites');
  const {id, version, items} = await admin.sendRequest('POST /templates', {
    name: 'Guard check',
    items: [
      {
        id: randomUUID(),
        label: 'Guard closes',
        type: 'pass_fail',
        critical: true,
      },
    ],
  });
  const createAsset = () =>
    admin.sendRequest('POST /assets', {
      name: 'Circular saw',
      siteId: site.id,
      templateId: id,
      intervalDays: 7,
      photoKeys: [randomUUID()],
    });
  return {admin, checklist: {templateId: id, version, items}, createAsset};
};
