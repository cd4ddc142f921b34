import {
  CommonActions,
  StackActions,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsTablet } from './layout';
import { useScope } from './scope';
import { getTabNames } from '../config/tabs';
import type { ScreenName, ScreenParams } from '../types/navigation';
import type { RecordKind } from '../types/screenParams/common';

export type OpenScreen = <Name extends ScreenName>(name: Name, params?: ScreenParams[Name]) => void;

/** Opens a screen as a tab if the role has that tab, and on the root stack otherwise. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  const { school, role } = useScope();
  return useCallback(
    (name, params) => {
      const isTab = getTabNames(school.kind, role).includes(name);
      navigation.dispatch(
        isTab
          ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params ?? {})
      );
    },
    [navigation, school.kind, role]
  );
}

/**
 * Like `useOpenScreen`, for a link from one screen to a record of another. A phone shows only the
 * record, so there Back returns to the link and not to the record's list.
 */
export function useOpenLink(): OpenScreen {
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const isTablet = useIsTablet();
  return (name, params) => {
    const hasSelection = params && 'selectedId' in params && params.selectedId !== undefined;
    if (isTablet || !hasSelection) openScreen(name, params);
    // The second tap of a double tap finds this screen covered.
    else if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, { ...params, isLinkTarget: true }));
    }
  };
}

export function useIsLinkTarget(): boolean {
  return 'isLinkTarget' in (useRoute().params ?? {});
}

/** Returns a function that sets the `selectedId` param of the current list screen. */
export function useSelectId(): (selectedId: string | undefined) => void {
  const navigation = useNavigation();
  const isLinkTarget = useIsLinkTarget();
  return useCallback(
    selectedId => {
      if (isLinkTarget && selectedId === undefined) navigation.goBack();
      else navigation.dispatch(CommonActions.setParams({ selectedId }));
    },
    [navigation, isLinkTarget]
  );
}

/** Returns a function that opens a record in the current screen's `RecordSplitView`. */
export function useSelectRecord(): (kind: RecordKind, id: string) => void {
  const navigation = useNavigation();
  return (selectedKind, selectedId) =>
    navigation.dispatch(CommonActions.setParams({ selectedKind, selectedId }));
}

/** Closes the detail when the user switches group or child, so it never shows under another one. */
export function useClearSelectionOnScopeChange(): void {
  const { groupId, childId } = useScope().listParams;
  const { params } = useRoute();
  const navigation = useNavigation();
  const previous = useRef({ groupId, childId, params });

  useEffect(() => {
    const hasScopeChanged =
      previous.current.groupId !== groupId || previous.current.childId !== childId;
    // A link sets the scope and the selection together, and keeps its selection.
    if (hasScopeChanged && previous.current.params === params) {
      navigation.dispatch(
        CommonActions.setParams({ selectedId: undefined, assignmentId: undefined })
      );
    }
    previous.current = { groupId, childId, params };
  }, [groupId, childId, params, navigation]);
}

/** While `onBack` is set and the screen is focused, Android's back button calls it. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );
}
