import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { createThemedStyles } from '~/hooks/useTheme';
import { ZOOM_LEVELS } from '~/lib/map/viewport';
import type { Viewport } from '~/services/geocoder';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '~/util/theme';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';
import { TextInput } from '~/views/components/TextInput';

import { getFloatingStyle, SEARCH_BAR_HEIGHT } from '../layout';
import { useIsWideLayout } from '../useIsWideLayout';
import { useMapRequest } from '../useMapRequest';
import type { SelectPoint } from '../useMapState';
import { SearchContent } from './SearchContent';
import { usePlaceSearch } from './usePlaceSearch';

interface Props {
  viewport: Viewport;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelect: SelectPoint;
}

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the tab. */
const useBackButton = (isEnabled: boolean, onBack: () => void) => {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [isEnabled, onBack]),
  );
};

/** The search bar over the map. While open, its results cover the scene. */
export const PlaceSearch = memo(function PlaceSearch({
  viewport,
  isOpen,
  onOpenChange,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<NativeTextInput>(null);
  const search = usePlaceSearch(viewport, isOpen);

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    onOpenChange(false);
  }, [onOpenChange]);
  useBackButton(isOpen, closeSearch);
  // Leaving the tab closes the search, so that "Show on map" finds the map uncovered.
  useFocusEffect(useCallback(() => closeSearch, [closeSearch]));

  useMapRequest(request => {
    if (!('query' in request)) return closeSearch();
    search.changeText(request.query);
    onOpenChange(true);
  });

  const selectPoint: SelectPoint = (point, zoom) => {
    search.changeText('');
    closeSearch();
    onSelect(point, zoom);
  };

  const searchAllPlaces = () => {
    Keyboard.dismiss();
    search.searchAllPlaces();
  };

  const submitText = () => {
    const { coordinates, isSearchable } = search;
    if (coordinates.status === 'valid') {
      selectPoint(coordinates.position, ZOOM_LEVELS.street);
    } else if (coordinates.status === 'unrecognized' && isSearchable) {
      searchAllPlaces();
    }
  };

  const clearText = () => {
    search.changeText('');
    if (isOpen) inputRef.current?.focus();
  };

  return (
    // It stays mounted, because it only learns of a keyboard that opens after it has mounted.
    <KeyboardAvoidingView
      testID="search-layer"
      behavior="padding"
      // Flattening it while it is closed would reparent the input on opening, which takes its focus.
      collapsable={false}
      style={[styles.layer, { top: insets.top }, isOpen && styles.openLayer]}
    >
      <View style={styles.bar}>
        {isOpen ? (
          <IconButton
            icon="arrow-back"
            label={t('Close search')}
            onPress={closeSearch}
          />
        ) : (
          <View style={styles.icon}>
            <Icon name="search" size={20} color="textMuted" />
          </View>
        )}
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('Search places or coordinates')}
          placeholder={
            isWide ? t('Search places or coordinates') : t('Find a place')
          }
          value={search.text}
          onChangeText={search.changeText}
          onFocus={() => onOpenChange(true)}
          onSubmitEditing={submitText}
          enterKeyHint="search"
          submitBehavior="submit"
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          maxFontScale={MAX_BAR_FONT_SCALE}
          style={styles.input}
        />
        {search.text === '' ? (
          <IconButton
            icon="flag-outline"
            label={t('Places')}
            onPress={() => navigation.navigate('Waypoints')}
          />
        ) : (
          <IconButton
            icon="close-circle"
            label={t('Clear search')}
            color="textMuted"
            onPress={clearText}
          />
        )}
      </View>
      {isOpen && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.listContent}
        >
          <SearchContent
            search={search}
            onSearchAllPlaces={searchAllPlaces}
            onSelect={selectPoint}
          />
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
});

const useStyles = createThemedStyles(colors => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  openLayer: { backgroundColor: colors.background, pointerEvents: 'auto' },
  bar: {
    ...getFloatingStyle(colors),
    height: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    margin: SCREEN_MARGIN,
    paddingRight: 4,
    borderRadius: SEARCH_BAR_HEIGHT / 2,
  },
  listContent: { gap: SCREEN_MARGIN, padding: SCREEN_MARGIN, paddingTop: 0 },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0 },
}));
