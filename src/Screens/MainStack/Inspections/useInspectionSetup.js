import {useState} from 'react';
import {useCurrentUser} from '@providers/AccountContext';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {getInspectionSetup} from './inspectionSetup';

/**
 * Returns the current result of `getInspectionSetup`. An open inspection keeps its template if the
 * asset is given another, and can still be submitted if the asset is deleted.
 */
export const useInspectionSetup = ({assetId, templateId, assignmentId}) => {
  const user = useCurrentUser();
  const [initialSetup, setInitialSetup] = useState(null);
  const setup = useLocalQuery(getInspectionSetup, {
    assetId,
    templateId: templateId ?? initialSetup?.checklist.templateId,
    assignmentId,
    user,
  });
  if (setup && !initialSetup) {
    setInitialSetup(setup);
  }
  return setup === null ? initialSetup : setup;
};
