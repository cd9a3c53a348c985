const {randomUUID} = require('node:crypto');
const {createAsset, SITE} = require('./api');
const {fillField} = require('./app');
const {passAllItems} = require('./inspection');

const createMeterTemplate = (admin, name) =>
  admin.sendRequest('POST /templates', {
    name,
    items: [
      {
        id: randomUUID(),
        label: 'Brakes hold',
        type: 'pass_fail',
        critical: true,
        guidance: 'Try the foot brake and the parking brake.',
      },
      {
        id: randomUUID(),
        label: 'Hour meter',
        type: 'number',
        unit: 'hours',
        isMeter: true,
      },
    ],
  });

/** Stores a pass with `template` in which the meter reads `reading`. */
const createReading = (user, {asset, template, reading}) => {
  const now = new Date().toISOString();
  return user.sendRequest('POST /inspections', {
    clientId: randomUUID(),
    assetId: asset.id,
    templateId: template.id,
    templateVersion: template.version,
    answers: template.items.map(({id, isMeter}) => ({
      itemId: id,
      value: isMeter ? reading : 'pass',
    })),
    lat: SITE.lat,
    lng: SITE.lng,
    accuracyM: 10,
    aiCondition: {score: 4},
    startedAt: now,
    submittedAt: now,
  });
};

/**
 * Returns `{asset, weeklyTemplate}`. The forklift reads 1,312 hours and its service is due at 1,320.
 * Its weekly primary schedule is in date, and its shift schedule has no pass yet.
 */
const createForklift = async (admin, photo) => {
  const weeklyTemplate = await createMeterTemplate(admin, 'Weekly inspection');
  const preUseTemplate = await createMeterTemplate(admin, 'Pre-use check');
  const serviceTemplate = await createMeterTemplate(admin, 'Service');
  const asset = await createAsset(admin, photo, {
    name: 'Forklift 2.5 t',
    category: 'Yard trucks',
    templateName: weeklyTemplate.name,
  });
  await createReading(admin, {asset, template: serviceTemplate, reading: 1300});
  await createReading(admin, {asset, template: weeklyTemplate, reading: 1312});
  const addSchedule = ({id}, settings) =>
    admin.sendRequest('POST /schedules', {
      assetId: asset.id,
      templateId: id,
      ...settings,
    });
  await addSchedule(preUseTemplate, {
    intervalCount: 1,
    intervalUnit: 'shift',
    isUseBased: true,
  });
  await addSchedule(serviceTemplate, {
    intervalCount: 20,
    intervalUnit: 'meter',
  });
  return {asset, weeklyTemplate};
};

const answerWithReading = async (page, readingText) => {
  await passAllItems(page);
  await fillField(page, 'Hour meter', readingText);
};

module.exports = {answerWithReading, createForklift, createReading};
