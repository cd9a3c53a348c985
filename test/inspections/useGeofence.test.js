import {act, renderHook} from '@testing-library/react-native';
import {useCallback, useState} from 'react';
import {
  applyAnswerChanges,
  createInspectionDraft,
} from '@domain/inspectionDraft';
import {RuntimeContext} from '@providers/RuntimeContext';
import {useGeofence} from '@screens/MainStack/Inspections/useGeofence';
import {AppError} from '@utils/AppError';
import {ASSET, SITE} from '../assignments/support';
import {createFakePlatformServices} from '../fakes/platformServices';
import {buildDraft, CHECKLIST, READINGS} from './support';

const useDraftGeofence = initialDraft => {
  const [draft, setDraft] = useState(initialDraft);
  const updateDraft = useCallback(
    getChanges =>
      setDraft(previous => ({...previous, ...getChanges(previous)})),
    [],
  );
  return useGeofence({site: SITE, draft, updateDraft});
};

/** Opens `draft` on a device whose position has `initialOutcome`, a key of `READINGS`. */
const openInspection = async (
  initialOutcome,
  draft = createInspectionDraft({asset: ASSET, checklist: CHECKLIST}),
) => {
  const platformServices = createFakePlatformServices();
  const moveDevice = outcome => {
    const {position, errorCode} = READINGS[outcome];
    platformServices.geolocation.getPosition.mockImplementation(() =>
      position
        ? Promise.resolve(position)
        : Promise.reject(new AppError(errorCode)),
    );
  };
  moveDevice(initialOutcome);
  const {result} = await renderHook(() => useDraftGeofence(draft), {
    wrapper: ({children}) => (
      <RuntimeContext value={{platformServices}}>{children}</RuntimeContext>
    ),
  });
  const runAndSettle = (action = () => {}) => act(async () => action());
  await runAndSettle();
  return {
    moveDevice,
    getGeofence: () => result.current,
    answerItem: () =>
      runAndSettle(() =>
        result.current.updateAnswers(({answersByItemId}) => ({
          answersByItemId: applyAnswerChanges(answersByItemId, 'guard', {
            value: 'pass',
          }),
        })),
      ),
    requestReading: () => runAndSettle(result.current.requestReading),
    returnToForeground: () =>
      runAndSettle(platformServices.network.emitForeground),
  };
};

test.each(['outside', 'denied', 'mocked'])(
  'an answer under the outcome %s keeps it after the device is located on site',
  async outcome => {
    const inspection = await openInspection(outcome);
    await inspection.answerItem();
    inspection.moveDevice('verified');

    await inspection.requestReading();

    expect(inspection.getGeofence().outcome).toBe(outcome);
  },
);

test.each(['inaccurate', 'timeout'])(
  'an answer under the outcome %s is verified by a better fix',
  async outcome => {
    const inspection = await openInspection(outcome);
    await inspection.answerItem();
    inspection.moveDevice('verified');

    await inspection.requestReading();

    expect(inspection.getGeofence().outcome).toBe('verified');
  },
);

test('a reading outside does not count if nothing was answered under it', async () => {
  const inspection = await openInspection('outside');
  inspection.moveDevice('verified');
  await inspection.returnToForeground();

  await inspection.answerItem();

  expect(inspection.getGeofence().outcome).toBe('verified');
});

test('an inspection that is opened on site and answered elsewhere is not verified', async () => {
  const inspection = await openInspection('verified');
  inspection.moveDevice('outside');

  await inspection.answerItem();

  expect(inspection.getGeofence().outcome).toBe('outside');
});

test('losing the signal while answering on site keeps the verification', async () => {
  const inspection = await openInspection('verified');
  inspection.moveDevice('timeout');

  await inspection.answerItem();

  expect(inspection.getGeofence().outcome).toBe('verified');
});

test('a draft that was answered outside keeps its reading and reason when it is resumed on site', async () => {
  const draft = buildDraft({
    reading: READINGS.outside,
    locationReason: 'On a job',
  });
  const inspection = await openInspection('verified', draft);

  await inspection.answerItem();

  expect(inspection.getGeofence()).toMatchObject({
    outcome: 'outside',
    reason: 'On a job',
  });
});

describe('a draft that was answered on site', () => {
  const draft = buildDraft({reading: READINGS.verified});

  test('stays verified, with a warning, when it is only resumed elsewhere', async () => {
    const inspection = await openInspection('outside', draft);

    expect(inspection.getGeofence()).toMatchObject({
      outcome: 'verified',
      isNextAnswerFinal: true,
    });
  });

  test.each(['outside', 'timeout'])(
    'takes the outcome %s if it is resumed and answered under it',
    async outcome => {
      const inspection = await openInspection(outcome, draft);

      await inspection.answerItem();

      expect(inspection.getGeofence().outcome).toBe(outcome);
    },
  );
});

test('a draft without a stored reading takes the one at which it is resumed', async () => {
  const inspection = await openInspection(
    'outside',
    buildDraft({reading: undefined}),
  );

  expect(inspection.getGeofence().isFinal).toBe(true);
});

test('an unverified inspection is incomplete until the user gives a reason', async () => {
  const inspection = await openInspection('denied');

  expect(inspection.getGeofence().isComplete).toBe(false);
});
