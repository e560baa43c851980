import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  AutomationInput,
  ComplexSummary,
  Facility,
  Notice,
  Post,
  SignedImage,
  Vote,
} from '../api';

export type TabRouteParams = {
  Dashboard: undefined;
  Automations: undefined;
  Services: undefined;
  Community: undefined;
  Settings: undefined;
};

export type StackRouteParams = {
  Consent: undefined;
  SignIn: undefined;
  Credentials: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
  AccountLoading: undefined;
  ConsentRenewal: undefined;
  ComplexSearch: undefined;
  HouseholdLink: { complex: ComplexSummary };
  LinkResult: undefined;

  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  DeviceDetail: { deviceId: string };
  AutomationTemplates: undefined;
  AutomationEditor: {
    automationId?: string;
    initialValues: AutomationInput;
    omittedActionCount?: number;
  };
  AutomationRuns: { automationId: string };
  SecurityMode: undefined;
  Elevator: undefined;
  VisitorCars: undefined;
  VisitorCarForm: undefined;
  Parcels: undefined;
  VisitorImages: undefined;
  VehicleEntries: undefined;
  Energy: undefined;
  Emergencies: undefined;
  ControlHistory: undefined;

  PostDetail: { postId: string; cachedPost: Post };
  PostEditor: { post?: Post };
  ImageViewer: {
    images: SignedImage[];
    initialIndex: number;
    caption?: string;
  };
  FacilityDetail: { facilityId: string };
  Bookings: undefined;
  VoteDetail: { voteId: string; cachedVote: Vote };

  Notices: undefined;
  NoticeDetail: { noticeId: string; cachedNotice?: Notice };
  Faq: undefined;
  Members: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  AccountSettings: undefined;
  DisplayName: undefined;
  Language: undefined;
  PasswordChange: undefined;
  ConsentDocument: undefined;
  AccountDeletion: undefined;

  NoticeEditor: { notice?: Notice };
  ManagedFacilities: undefined;
  FacilityEditor: { facility?: Facility };
  VoteEditor: { vote?: Vote };
  ReportQueue: undefined;
  Households: undefined;
  HouseholdDetail: { householdId: string };
};

export type ScreenProps<Name extends keyof StackRouteParams> =
  NativeStackScreenProps<StackRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRouteParams {}
  }
}
