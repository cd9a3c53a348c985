import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSelector} from 'react-redux';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenLayout from '@components/Layout/ScreenLayout';
import EmptyState from '@components/States/EmptyState';
import {useFontScale} from '@components/Text/useFontScale';
import SearchField from '@components/TextInput/SearchField';
import {ROUTES} from '@constants/routeNames';
import {GAP, GUTTER} from '@constants/sizing';
import {searchRecords} from '@utils/searchRecords';
import RosterTile from './RosterTile';
import {ROSTER_ROUTES} from './routeNames';
import SharedModeHeader from './SharedModeHeader';
import {useRosterUsers} from './useRosterUsers';

const MIN_TILE_WIDTH = 260;
const MIN_SEARCHABLE_USER_COUNT = 9;

/** The lock screen of a shared device. The user whose screens are behind the lock comes first. */
const Roster = ({navigation}) => {
  const {t} = useTranslation();
  const users = useRosterUsers();
  const lockedUserId = useSelector(state => state.session.user?.id);
  const [search, setSearch] = useState('');
  const {width} = useWindowDimensions();
  const tileWidth = MIN_TILE_WIDTH * useFontScale();
  const columnCount = Math.max(1, Math.floor(width / tileWidth));
  const matches = searchRecords(users, search, ['name']);
  const emptyKey = users.length === 0 ? 'roster.empty' : 'roster.noMatch';

  const selectUser = userId => {
    Keyboard.dismiss();
    navigation.navigate(ROSTER_ROUTES.UNLOCK_USER, {userId});
  };

  return (
    <ScreenLayout
      header={
        <SharedModeHeader leading="none" title={t('roster.title')}>
          {(users.length >= MIN_SEARCHABLE_USER_COUNT || search !== '') && (
            <View style={styles.search}>
              <SearchField
                label={t('roster.search')}
                value={search}
                onChangeText={setSearch}
              />
            </View>
          )}
        </SharedModeHeader>
      }
      footer={
        <ActionButton
          variant={matches.length === 0 ? 'primary' : 'secondary'}
          icon="account-plus-outline"
          label={t('roster.join')}
          onPress={() => navigation.navigate(ROUTES.SIGN_IN)}
        />
      }>
      <FlatList
        // FlatList cannot change its number of columns.
        key={columnCount}
        numColumns={columnCount}
        data={[
          ...matches.filter(({id}) => id === lockedUserId),
          ...matches.filter(({id}) => id !== lockedUserId),
        ]}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={styles.grid}
        renderItem={({item: user}) => (
          <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
            <RosterTile
              user={user}
              hasOpenScreens={user.id === lockedUserId}
              onPress={() => selectUser(user.id)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            isPlain
            icon="account-search-outline"
            title={t(emptyKey)}
            message={t('roster.emptyHint')}
          />
        }
      />
    </ScreenLayout>
  );
};

export default Roster;

const styles = StyleSheet.create({
  search: {paddingHorizontal: GUTTER, paddingBottom: GAP},
  grid: {padding: GUTTER - GAP / 2},
  cell: {padding: GAP / 2},
});
