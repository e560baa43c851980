export const seedNotices = [
  {
    dayOffset: -6,
    pinned: true,
    title: '재활용품 분리배출 요일 안내',
    body: '재활용품은 매주 화요일과 금요일 오전 6시부터 밤 10시까지 각 동 앞 분리수거장에 내놓아 주세요.\n\n투명 페트병은 라벨을 떼고 따로 모아 주시기 바랍니다.',
  },
  {
    dayOffset: -1,
    pinned: false,
    title: '101동 승강기 정기 점검',
    body: '다음 주 수요일 오전 10시부터 낮 12시까지 101동 승강기를 한 대씩 점검합니다.\n\n대기 시간이 길어질 수 있으니 양해 부탁드립니다.',
  },
  {
    dayOffset: -35,
    pinned: false,
    title: '지하 주차장 물청소 안내',
    body: '지하 2층 주차장을 청소합니다. 당일 오전 9시 전까지 차량을 지하 1층으로 옮겨 주세요.',
  },
];

export interface SeedPost {
  text: string;
  imageCount: number;
  likeCount: number;
  reportCount: number;
  commentTexts: string[];
}

export const communityOnlyPosts: SeedPost[] = [
  {
    text: '옥상 정원에서 본 노을이에요. 저녁 8시까지 열려 있답니다.',
    imageCount: 2,
    likeCount: 6,
    reportCount: 0,
    commentTexts: ['주말에 아이와 가 봐야겠어요.'],
  },
  {
    text: '근처에 일요일에도 여는 소아과가 있을까요?',
    imageCount: 0,
    likeCount: 1,
    reportCount: 0,
    commentTexts: ['사거리 상가 3층이 오전 진료를 해요.'],
  },
  {
    text: '전동 드릴 필요하신 분께 빌려드려요. 댓글 남겨 주세요.',
    imageCount: 0,
    likeCount: 8,
    reportCount: 0,
    commentTexts: [],
  },
];

export const iotComplexPosts: SeedPost[] = [
  {
    text: '뒷산 산책로가 새로 정비됐어요. 해 질 무렵에 올라가면 경치가 정말 좋습니다.',
    imageCount: 3,
    likeCount: 7,
    reportCount: 0,
    commentTexts: [
      '어느 쪽 입구로 가면 되나요?',
      '후문에서 왼쪽으로 5분이면 돼요.',
    ],
  },
  {
    text: '놀이터 벤치에서 파란색 어린이 장갑을 주웠습니다. 경비실에 맡겨 두었어요.',
    imageCount: 0,
    likeCount: 4,
    reportCount: 0,
    commentTexts: ['저희 아이 장갑이에요. 감사합니다!'],
  },
  {
    text: '토요일 아침에 같이 달리실 분 계신가요? 정문에서 7시에 모여 5km 정도 천천히 뜁니다.',
    imageCount: 1,
    likeCount: 3,
    reportCount: 0,
    commentTexts: [],
  },
  {
    text: '아이가 다 읽은 그림책 스무 권 나눔합니다. 필요하신 분은 댓글 남겨 주세요.',
    imageCount: 0,
    likeCount: 5,
    reportCount: 0,
    commentTexts: ['아직 남아 있으면 받고 싶어요.'],
  },
  {
    text: '입주 청소 최저가! 오늘만 반값, 지금 바로 연락 주세요.',
    imageCount: 0,
    likeCount: 0,
    reportCount: 4,
    commentTexts: [],
  },
];

export const seedFacilities = [
  {
    name: '피트니스 센터',
    description: '커뮤니티 센터 지하 1층 · 실내 운동화 필수',
    slotMinutes: 60,
    openHour: 6,
    closeHour: 23,
    capacity: 20,
    maxBookingsPerWeek: 7,
  },
  {
    name: '스크린 골프',
    description: '커뮤니티 센터 지하 1층',
    slotMinutes: 60,
    openHour: 8,
    closeHour: 22,
    capacity: 2,
    maxBookingsPerWeek: 3,
  },
  {
    name: '파티룸',
    description: '102동 1층 · 최대 12명',
    slotMinutes: 180,
    openHour: 10,
    closeHour: 22,
    capacity: 1,
    maxBookingsPerWeek: 1,
  },
];

export const seedVotes = [
  {
    closeDayOffset: 5,
    title: '전기차 충전기를 어디에 늘릴까요?',
    description:
      '완속 충전기 6기를 추가로 설치합니다. 원하시는 위치를 골라 주세요.',
    options: ['지하 1층 101동 쪽', '지하 2층 102동 쪽', '지상 방문 주차장'],
  },
  {
    closeDayOffset: -7,
    title: '알뜰 장터 요일 정하기',
    description: '',
    options: ['목요일', '금요일', '토요일'],
  },
];
