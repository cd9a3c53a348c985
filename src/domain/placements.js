/** A placement is `{siteId, location}`. The server applies the same rules in `kitproof/inventory`. */
import {buildNameKey} from './categories';
import {isEarlier} from './timestamps';

/** A `scope` without a location covers its whole site. */
export const isInScope = (scope, {siteId, location}) =>
  siteId === scope.siteId &&
  (!scope.location ||
    buildNameKey(location ?? '') === buildNameKey(scope.location));

/** A `sighting` without a placement is at the asset's site. */
export const recordSighting = (asset, {sighting}) =>
  isEarlier(sighting.seenAt, asset.lastSeen?.seenAt)
    ? asset
    : {...asset, lastSeen: {siteId: asset.siteId, location: '', ...sighting}};

/** Without a `location`, an asset that is already at the site keeps its own. */
export const moveAsset = (asset, {siteId, location, movedAt}) => {
  if (isEarlier(movedAt, asset.movedAt)) {
    return asset;
  }
  const currentLocation = asset.siteId === siteId ? asset.location : '';
  return recordSighting(
    {...asset, siteId, location: location || currentLocation, movedAt},
    {sighting: {seenAt: movedAt, seenIn: 'transfer', siteId, location}},
  );
};
