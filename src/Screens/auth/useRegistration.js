import {useRef} from 'react';
import isEqual from 'react-fast-compare';
import {useSessionManager} from '@providers/RuntimeContext';
import {isRefusal} from '@sync/requestErrors';

/** Returns `submitRegistration(registration)`. A repeat after a lost response signs in to what that created. */
export const useRegistration = () => {
  const {registerOrganisation, signInUser} = useSessionManager();
  const unansweredRegistrationRef = useRef(null);

  return async registration => {
    try {
      await registerOrganisation(registration);
    } catch (error) {
      if (!isRefusal(error)) {
        unansweredRegistrationRef.current = registration;
        throw error;
      }
      if (!isEqual(registration, unansweredRegistrationRef.current)) {
        throw error;
      }
      const {email, password} = registration;
      await signInUser({email, password}).catch(() => Promise.reject(error));
    }
  };
};
