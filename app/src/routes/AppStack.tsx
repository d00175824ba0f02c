import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AppParamList } from '../navigation';
import { BusinessesScreen } from '../pages/account/BusinessesScreen';
import { DeleteAccountScreen } from '../pages/account/deletion/DeleteAccountScreen';
import { EditProfileScreen } from '../pages/account/EditProfileScreen';
import { MyAdvancesScreen } from '../pages/advances/MyAdvancesScreen';
import { MyAttendanceScreen } from '../pages/attendance/MyAttendanceScreen';
import { AuditLogScreen } from '../pages/audit/AuditLogScreen';
import { JoinQrScreen } from '../pages/auth/join/JoinQrScreen';
import { BusinessSettingsScreen } from '../pages/business/BusinessSettingsScreen';
import { DeleteBusinessScreen } from '../pages/business/DeleteBusinessScreen';
import { CheckpointScreen } from '../pages/checkpoints/CheckpointScreen';
import { CheckpointsScreen } from '../pages/checkpoints/CheckpointsScreen';
import { CorrectDayScreen } from '../pages/corrections/CorrectDayScreen';
import { MarkDayScreen } from '../pages/corrections/marks/MarkDayScreen';
import { MarkRangeScreen } from '../pages/corrections/marks/MarkRangeScreen';
import { AddDocumentScreen } from '../pages/documents/AddDocumentScreen';
import { DocumentScreen } from '../pages/documents/DocumentScreen';
import { MyDocumentsScreen } from '../pages/documents/MyDocumentsScreen';
import { FieldMapScreen } from '../pages/fieldMap/FieldMapScreen';
import { FieldTrailScreen } from '../pages/fieldMap/FieldTrailScreen';
import { HolidaysScreen } from '../pages/holidays/HolidaysScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { InboxScreen } from '../pages/inbox/InboxScreen';
import { ReceivedBroadcastScreen } from '../pages/inbox/ReceivedBroadcastScreen';
import { ApplyForLeaveScreen } from '../pages/leave/form/ApplyForLeaveScreen';
import { RecordLeaveScreen } from '../pages/leave/form/RecordLeaveScreen';
import { LeaveScreen } from '../pages/leave/LeaveScreen';
import { LeaveTypesScreen } from '../pages/leave/quotas/LeaveTypesScreen';
import { LeaveRequestsScreen } from '../pages/leave/requests/LeaveRequestsScreen';
import { NewBroadcastScreen } from '../pages/messages/NewBroadcastScreen';
import { SentBroadcastScreen } from '../pages/messages/SentBroadcastScreen';
import { AcceptInviteScreen } from '../pages/onboarding/AcceptInviteScreen';
import { CreateBusinessScreen } from '../pages/onboarding/CreateBusinessScreen';
import { OutletFormScreen } from '../pages/outlets/OutletFormScreen';
import { OutletScreen } from '../pages/outlets/OutletScreen';
import { OutletsScreen } from '../pages/outlets/OutletsScreen';
import { AdjustPayslipScreen } from '../pages/payroll/AdjustPayslipScreen';
import { EarningsScreen } from '../pages/payroll/EarningsScreen';
import { PayslipDaysScreen } from '../pages/payroll/PayslipDaysScreen';
import { MyPayslipsScreen } from '../pages/payslips/MyPayslipsScreen';
import { PayslipScreen } from '../pages/payslips/PayslipScreen';
import { RunPayslipsScreen } from '../pages/payslips/RunPayslipsScreen';
import { QueueScreen } from '../pages/queue/QueueScreen';
import { ReviewsScreen } from '../pages/reviews/ReviewsScreen';
import { ReportScreen } from '../pages/reports/ReportScreen';
import { ReportsScreen } from '../pages/reports/ReportsScreen';
import { ScannerScreen } from '../pages/scan/ScannerScreen';
import { ScanResultScreen } from '../pages/scan/ScanResultScreen';
import { SelfieRequestScreen } from '../pages/selfies/request/SelfieRequestScreen';
import { SelfiesScreen } from '../pages/selfies/SelfiesScreen';
import { TakeSelfieScreen } from '../pages/selfies/take/TakeSelfieScreen';
import { ManageStaffScreen } from '../pages/staff/detail/ManageStaffScreen';
import { StaffDetailScreen } from '../pages/staff/detail/StaffDetailScreen';
import { AddStaffScreen } from '../pages/staff/forms/AddStaffScreen';
import { DeactivateStaffScreen } from '../pages/staff/forms/DeactivateStaffScreen';
import { EditStaffScreen } from '../pages/staff/forms/EditStaffScreen';
import { ReactivateStaffScreen } from '../pages/staff/forms/ReactivateStaffScreen';
import { StaffPayScreen } from '../pages/staff/forms/StaffPayScreen';
import { StaffScheduleScreen } from '../pages/staff/forms/StaffScheduleScreen';
import { TransferStaffScreen } from '../pages/staff/forms/TransferStaffScreen';
import { SignInRequestsScreen } from '../pages/staff/invites/SignInRequestsScreen';
import { StaffInviteScreen } from '../pages/staff/invites/StaffInviteScreen';
import { ImportStaffScreen } from '../pages/staffImport/ImportStaffScreen';
import { LocationSharingScreen } from '../pages/tracking/LocationSharingScreen';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<AppParamList>();

export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />

      {/* Attendance */}
      <Stack.Screen name="MyAttendance" component={MyAttendanceScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="CorrectDay" component={CorrectDayScreen} />
      <Stack.Screen name="MarkDay" component={MarkDayScreen} />
      <Stack.Screen name="MarkRange" component={MarkRangeScreen} />

      {/* Leave */}
      <Stack.Screen name="MyLeave" component={LeaveScreen} />
      <Stack.Screen name="ApplyForLeave" component={ApplyForLeaveScreen} />
      <Stack.Screen name="RecordLeave" component={RecordLeaveScreen} />
      <Stack.Screen name="LeaveRequests" component={LeaveRequestsScreen} />
      <Stack.Screen name="LeaveTypes" component={LeaveTypesScreen} />

      {/* Staff */}
      <Stack.Screen name="StaffDetail" component={StaffDetailScreen} />
      <Stack.Screen name="ManageStaff" component={ManageStaffScreen} />
      <Stack.Screen name="AddStaff" component={AddStaffScreen} />
      <Stack.Screen name="ImportStaff" component={ImportStaffScreen} />
      <Stack.Screen name="EditStaff" component={EditStaffScreen} />
      <Stack.Screen name="StaffPay" component={StaffPayScreen} />
      <Stack.Screen name="StaffSchedule" component={StaffScheduleScreen} />
      <Stack.Screen name="TransferStaff" component={TransferStaffScreen} />
      <Stack.Screen name="DeactivateStaff" component={DeactivateStaffScreen} />
      <Stack.Screen name="ReactivateStaff" component={ReactivateStaffScreen} />
      <Stack.Screen name="StaffInvite" component={StaffInviteScreen} />
      <Stack.Screen name="JoinQr" component={JoinQrScreen} />
      <Stack.Screen name="SignInRequests" component={SignInRequestsScreen} />

      {/* Payroll and advances */}
      <Stack.Screen name="PayslipDays" component={PayslipDaysScreen} />
      <Stack.Screen name="AdjustPayslip" component={AdjustPayslipScreen} />
      <Stack.Screen name="Payslip" component={PayslipScreen} />
      <Stack.Screen name="MyPayslips" component={MyPayslipsScreen} />
      <Stack.Screen name="RunPayslips" component={RunPayslipsScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="MyAdvances" component={MyAdvancesScreen} />

      {/* Documents */}
      <Stack.Screen name="AddDocument" component={AddDocumentScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="MyDocuments" component={MyDocumentsScreen} />

      {/* Messages and Inbox */}
      <Stack.Screen name="NewBroadcast" component={NewBroadcastScreen} />
      <Stack.Screen name="SentBroadcast" component={SentBroadcastScreen} />
      <Stack.Screen name="ManagerInbox" component={InboxScreen} />
      <Stack.Screen name="ReceivedBroadcast" component={ReceivedBroadcastScreen} />

      {/* Reports */}
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />

      {/* Scanning */}
      <Stack.Screen name="ManagerHome" component={HomeScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="ScanResult" component={ScanResultScreen} />
      <Stack.Screen name="Queue" component={QueueScreen} />

      {/* Selfies */}
      <Stack.Screen name="TakeSelfie" component={TakeSelfieScreen} />
      <Stack.Screen name="SelfieRequest" component={SelfieRequestScreen} />
      <Stack.Screen name="Selfies" component={SelfiesScreen} />

      {/* Field staff */}
      <Stack.Screen name="FieldMap" component={FieldMapScreen} />
      <Stack.Screen name="FieldTrail" component={FieldTrailScreen} />
      <Stack.Screen name="LocationSharing" component={LocationSharingScreen} />

      {/* Account */}
      <Stack.Screen name="Businesses" component={BusinessesScreen} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="Profile" component={EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

      {/* Business and outlets */}
      <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
      <Stack.Screen name="DeleteBusiness" component={DeleteBusinessScreen} />
      <Stack.Screen name="Outlets" component={OutletsScreen} />
      <Stack.Screen name="Outlet" component={OutletScreen} />
      <Stack.Screen name="OutletForm" component={OutletFormScreen} />
      <Stack.Screen name="Checkpoints" component={CheckpointsScreen} />
      <Stack.Screen name="Checkpoint" component={CheckpointScreen} />
      <Stack.Screen name="Holidays" component={HolidaysScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    </Stack.Navigator>
  );
}
