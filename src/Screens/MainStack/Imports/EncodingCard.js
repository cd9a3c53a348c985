import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import SelectField from '@components/Forms/SelectField';

const ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1257',
  'windows-1251',
  'windows-1254',
  'cp850',
];

/** `flow.result` is absent if the file could not be decoded. */
const EncodingCard = ({flow: {result, options, rereadFile}}) => {
  const {t} = useTranslation();
  return (
    <Card>
      {result && (
        <Banner
          tone="warning"
          title={t('imports.encodingExample', {text: result.encodingExample})}
          message={t('imports.encodingHint')}
        />
      )}
      <SelectField
        label={t('imports.encoding')}
        options={ENCODINGS.map(value => ({
          value,
          label: t(`imports.encodings.${value}`),
        }))}
        value={result?.assumedEncoding ?? options.encoding}
        onChange={encoding => rereadFile({encoding})}
      />
    </Card>
  );
};

export default EncodingCard;
