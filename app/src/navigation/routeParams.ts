import type { DeleteAccountWithCodeInput, RequestCodeInput } from '@dinbahi/domain/auth';
import type { CorrectionTimes } from '@dinbahi/domain/corrections';
import type { StaffDocument } from '@dinbahi/domain/documents';
import type { Outlet } from '@dinbahi/domain/outlets';
import type { ReportKind } from '@dinbahi/domain/reports';
import type { LocalDate, Month } from '@dinbahi/domain/time';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type SignedOutParamList = {
  SignIn: undefined;
  SignInCode: { recipient: RequestCodeInput };
  JoinScanner: undefined;
  DeleteAccountWithCode: DeleteAccountWithCodeInput;
};

/** The tabs of all roles. */
export type TabParamList = {
  Today: undefined;
  Staff: undefined;
  Payroll: undefined;
  Messages: undefined;
  More: undefined;
  Home: undefined;
  Leave: undefined;
  Inbox: undefined;
  Me: undefined;
};

/** The stack of a signed-in user, grouped by feature. */
export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Onboarding
  Welcome: undefined;
  AccessClosed: undefined;
  CreateBusiness: undefined;
  AcceptInvite: { inviteCode: string } | undefined;

  // Attendance
  MyAttendance: { date: LocalDate } | undefined;
  Reviews: { outletId?: string; month?: Month } | undefined;
  CorrectDay: { staffId: string; staffName: string; date: LocalDate; times?: CorrectionTimes };
  MarkDay: { outletId: string };
  MarkRange: { staffId: string };

  // Leave
  MyLeave: undefined;
  ApplyForLeave: undefined;
  RecordLeave: { staffId: string; staffName: string };
  LeaveRequests: { outletId?: string } | undefined;
  LeaveTypes: undefined;

  // Staff
  StaffDetail: { staffId: string; date?: LocalDate };
  ManageStaff: { staffId: string };
  AddStaff: { outletId?: string } | undefined;
  ImportStaff: { outletId?: string } | undefined;
  EditStaff: { staffId: string };
  StaffPay: { staffId: string };
  StaffSchedule: { staffId: string };
  TransferStaff: { staffId: string };
  DeactivateStaff: { staffId: string };
  ReactivateStaff: { staffId: string };
  StaffInvite: { staffId: string };
  SignInRequests: undefined;
  JoinQr: { staffId: string };

  // Payroll and advances
  PayslipDays: { staffId: string; month: Month };
  AdjustPayslip: { staffId: string; month: Month };
  Payslip: { payslipId: string };
  MyPayslips: undefined;
  RunPayslips: { outletId: string; month: Month; view: 'delivery' | 'payments' };
  Earnings: undefined;
  MyAdvances: undefined;

  // Documents
  AddDocument: { staffId: string; staffName: string };
  Document: { document: StaffDocument; staffName: string };
  MyDocuments: undefined;

  // Messages and Inbox
  NewBroadcast: undefined;
  SentBroadcast: { broadcastId: string };
  ManagerInbox: undefined;
  ReceivedBroadcast: { broadcastId: string };

  // Reports
  Reports: undefined;
  Report: { kind: ReportKind; outlet?: Pick<Outlet, 'id' | 'name'> };

  // Scanning
  ManagerHome: undefined;
  Scanner: undefined;
  ScanResult: { punchId: string };
  Queue: undefined;

  // Selfies
  /** `expiresAt` gives a countdown when the request cannot be fetched. */
  TakeSelfie: { selfieRequestId: string; expiresAt?: string };
  SelfieRequest: { selfieRequestId: string };
  /** Without parameters, it lists the user's own. */
  Selfies: { staffId: string; staffName: string } | undefined;

  // Field staff
  FieldMap: undefined;
  FieldTrail: { staffId: string; staffName: string; date: LocalDate };
  LocationSharing: undefined;

  // Account
  Businesses: undefined;
  Profile: undefined;
  DeleteAccount: undefined;

  // Business and outlets
  BusinessSettings: undefined;
  DeleteBusiness: undefined;
  Outlets: undefined;
  Outlet: { outletId: string };
  OutletForm: { outlet: Outlet } | undefined;
  Checkpoints: undefined;
  Checkpoint: { checkpointId: string; outletId: string; outletName: string };
  Holidays: undefined;
  AuditLog: { staffId: string; staffName: string } | undefined;
};
