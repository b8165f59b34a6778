/** Route names, with the params that each takes. */
export default {
  signIn: 'SignIn',
  tabs: 'Tabs',
  chat: 'Chat', // { threadId }

  profileSetup: 'ProfileSetup',
  profileEdit: 'ProfileEdit',
  fairList: 'FairList',
  fairDetail: 'FairDetail', // { fairId }
  reservationConfirm: 'ReservationConfirm', // { fairId }
  ticket: 'Ticket', // { fairId }
  boothScanner: 'BoothScanner',
  companyList: 'CompanyList', // { fairId? }
  companyDetail: 'CompanyDetail', // { companyId, fairId? }
  threadList: 'ThreadList',
  noticeList: 'NoticeList',
  points: 'Points',
  myPage: 'MyPage',
  reservationList: 'ReservationList',
  bookmarkList: 'BookmarkList',
  notificationSettings: 'NotificationSettings',
  dataUse: 'DataUse',
  deleteAccount: 'DeleteAccount',

  boothCode: 'BoothCode',
  candidateList: 'CandidateList', // { group? }
  candidateDetail: 'CandidateDetail', // { threadId }
  staffAccount: 'StaffAccount',

  gateScanner: 'GateScanner',
  recentScans: 'RecentScans',
  visitorList: 'VisitorList',
  today: 'Today',
};
