import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Book } from '@/domain/book';
import type { LookupContext, LookupQuery, PageText } from '@/domain/lookupQuery';

export type RootParamList = {
  /** `savedEndingId` is the ending to scroll to and highlight. */
  Shelf: { savedEndingId: string | undefined } | undefined;
  ScanBarcode: undefined;
  PhotographPage: undefined;
  TypeTitle: { context: LookupContext };
  ConfirmBook: { query: LookupQuery; context: LookupContext };
  ManualEntry: { query: LookupQuery; context: LookupContext };
  /** Without `book`, `endingId` names a saved ending or a stored draft. */
  WriteEnding: { endingId: string; book?: Book; pageText?: PageText | undefined };
  EndingDetail: { endingId: string };
  Settings: undefined;
  ManageFeelings: undefined;
  Backup: undefined;
  Privacy: undefined;
  SignIn: { email: string } | undefined;
  Account: undefined;
  Premium: undefined;
  Export: undefined;
};

export type RootScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  RouteName
>;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;
