import {useRef} from 'react';
import {View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import Sheet from './Sheet';

/**
 * The chosen action runs after the sheet has closed, so it can open a picker or another sheet.
 * @param {{icon: string, label: string, hint?: string, isDestructive?: boolean, onPress(): void}[]} props.actions
 *   falsy entries are skipped
 */
const MenuSheet = ({actions, onClose, children, ...sheetProps}) => {
  const chosenActionRef = useRef(null);

  const chooseAction = action => {
    chosenActionRef.current = action;
    onClose();
  };

  const runChosenAction = () => {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  };

  return (
    <Sheet {...sheetProps} onClose={onClose} onDismiss={runChosenAction}>
      {children}
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            leading={
              <Icon
                name={action.icon}
                color={action.isDestructive ? 'danger' : 'link'}
              />
            }
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : undefined}
            subtitle={action.hint}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default MenuSheet;
