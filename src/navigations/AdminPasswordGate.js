import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import OverlayHost from './OverlayHost';

// Metro defers a `require` until its first use; a default import would load at launch.
const ConfirmPassword =
  require('@screens/auth/SharedMode/ConfirmPassword').default;

/** On a shared device, covers an Admin's screen until they type their password. The screen loads nothing before that. */
const AdminPasswordGate = ({children}) => {
  const user = useCurrentUser();
  const isAdmin = useHasRole('admin');
  const isUnlockedByPin = useSelector(state => state.session.isUnlockedByPin);
  const isCovered = isAdmin && isUnlockedByPin;
  const [hasOpened, setHasOpened] = useState(!isCovered);
  if (!isCovered && !hasOpened) {
    setHasOpened(true);
  }

  return (
    <OverlayHost overlay={isCovered && <ConfirmPassword user={user} />}>
      {hasOpened && children}
    </OverlayHost>
  );
};

export default AdminPasswordGate;
