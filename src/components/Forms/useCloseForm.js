import {useNavigation} from '@react-navigation/native';
import {useToast} from '@providers/ToastProvider';

/** Returns `closeForm(message)`, which confirms a save and goes back. */
export const useCloseForm = () => {
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  return message => {
    showSuccess(message);
    // The user may have gone back during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
