import CategoryIcon from '@components/Assets/CategoryIcon';
import SectionCard from '@components/Cards/SectionCard';
import FieldFrame from '@components/Forms/FieldFrame';
import OptionRow from '@components/Forms/OptionRow';
import {joinDetails} from '@utils/text';

/** `value` holds the names of the chosen `starters`. */
const StarterListField = ({starters, value, onChange, error}) => {
  const toggleName = name =>
    onChange(
      value.includes(name)
        ? value.filter(other => other !== name)
        : [...value, name],
    );
  return (
    <FieldFrame error={error}>
      <SectionCard>
        {starters.map(({name, icon, templateNames}) => (
          <OptionRow
            key={name}
            isMultiple
            isSelected={value.includes(name)}
            leading={<CategoryIcon icon={icon} />}
            title={name}
            subtitle={joinDetails(...templateNames)}
            onPress={() => toggleName(name)}
          />
        ))}
      </SectionCard>
    </FieldFrame>
  );
};

export default StarterListField;
