import {randomUUID} from 'node:crypto';
import {createMember, SITE} from '../../e2e/support/api';
import {createOrganisation} from '../organisation';
import {DAY_MS} from '../support';

/** An organisation with two sites, an Admin, a Supervisor and two Staff users, one of whom is in a team. */
export const createSimulatedOrganisation = async apiUrl => {
  const {admin, checklist} = await createOrganisation(apiUrl);
  const site = await admin.sendRequest('POST /sites', {...SITE, name: 'York'});
  const team = await admin.sendRequest('POST /teams', {name: 'Yard crew'});
  const members = [
    await createMember(admin, {role: 'supervisor'}),
    await createMember(admin, {teamIds: [team.id]}),
    await createMember(admin),
  ];
  return {admin, members, users: [admin, ...members], checklist, site, team};
};

/** Creates two assets whose checks are assigned to the team. */
export const createAssets = async ({admin, checklist, site, team}) => {
  const createAsset = () =>
    admin.sendRequest('POST /assets', {
      name: 'Circular saw',
      siteId: site.id,
      templateId: checklist.templateId,
      intervalDays: 7,
      responsibleTeamId: team.id,
      photoKeys: [randomUUID()],
    });
  return [await createAsset(), await createAsset()];
};

/** Creates a loan that is in no device's outbox. */
export const createServerLoan = ({admin, members}, asset) =>
  admin.sendRequest('POST /loans', {
    clientId: randomUUID(),
    assetId: asset.id,
    borrowerUserId: members.at(-1).id,
    outAt: new Date(jest.getRealSystemTime()),
    dueAt: new Date(jest.getRealSystemTime() + DAY_MS),
    outCondition: {score: 4, photoKeys: [randomUUID()]},
    outSignatureKey: randomUUID(),
    signaturePointCount: 40,
  });
