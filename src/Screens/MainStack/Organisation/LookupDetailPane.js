import {useEffect} from 'react';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';

/** The detail pane of a site or team. It calls `onClose` once `record` has been deleted. */
const LookupDetailPane = ({title, record, editAction, onClose, children}) => {
  useEffect(() => {
    if (!record) {
      onClose();
    }
  }, [record, onClose]);

  return record ? (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          actions={
            <IconButton icon="pencil-outline" size={24} {...editAction} />
          }
        />
      }>
      <ScrollContent>{children}</ScrollContent>
    </ScreenLayout>
  ) : null;
};

export default LookupDetailPane;
