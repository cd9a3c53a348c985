import {classifyReading} from '@domain/geofence';
import {AppError} from '@utils/AppError';
import {readPosition} from '@utils/readPosition';

const SITE = {lat: 53.8, lng: -1.55, radiusM: 150};

const createServices = ({isPrecise, getPosition}) => ({
  permissions: {
    requestPermission: async () => true,
    hasPermission: async () => isPrecise,
  },
  geolocation: {getPosition},
});

test.each([
  [true, 'inaccurate'],
  [false, 'approximate'],
])(
  'with isPrecise %s, a position that is accurate to 2 km is %s',
  async (isPrecise, expectedOutcome) => {
    const getPosition = async () => ({lat: 53.8, lng: -1.55, accuracyM: 2000});

    const position = await readPosition(
      createServices({isPrecise, getPosition}),
    );

    expect(classifyReading({position}, SITE)).toBe(expectedOutcome);
  },
);

test.each([
  [true, 'location_timeout'],
  [false, 'location_approximate'],
])('with isPrecise %s, a timeout rejects with %s', async (isPrecise, code) => {
  const getPosition = () =>
    Promise.reject(new AppError('location_timeout', 'No position.'));

  await expect(
    readPosition(createServices({isPrecise, getPosition})),
  ).rejects.toMatchObject({code});
});
