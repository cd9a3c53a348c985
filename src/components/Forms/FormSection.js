import {View} from 'react-native';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';

const FormSection = ({title, hint, children}) => (
  <Card>
    <View>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </View>
    {children}
  </Card>
);

export default FormSection;
