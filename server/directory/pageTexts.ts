import type { Language } from "@store-stamp/contract/language";

const ko = {
  appName: "스토어 스탬프",
  openInApp: "앱에서 보기",
  photo: (number: number) => `사진 ${number}`,
  place: "위치",
  showOnMap: "지도에서 보기",
  hours: "영업시간",
  datesOff: "임시 휴무",
  posts: "소식",
  menu: "메뉴",
  wholeMenu: (count: string) => `메뉴 ${count}개 모두 보기`,
  won: (amount: string) => `${amount}원`,
  soldOut: "품절",
  reviews: "리뷰",
  stars: (rating: number) => `별점 ${rating}점`,
  scan: "휴대폰 카메라로 찍어 보세요",
  scanHelp: "메뉴와 소식, 쿠폰을 바로 볼 수 있어요.",
  needsWifi: "먼저 매장 와이파이에 연결해 주세요.",
  printHelp: "브라우저 메뉴에서 ‘인쇄’를 골라 주세요.",
  notFound: "페이지를 찾을 수 없어요",
  findStores: "매장 찾기",
};

const en: typeof ko = {
  appName: "Store Stamp",
  openInApp: "Open in the app",
  photo: (number) => `Photo ${number}`,
  place: "Location",
  showOnMap: "Show on the map",
  hours: "Opening hours",
  datesOff: "Also closed on",
  posts: "News",
  menu: "Menu",
  wholeMenu: (count) => `See all ${count} items`,
  won: (amount) => `₩${amount}`,
  soldOut: "Sold out",
  reviews: "Reviews",
  stars: (rating) => `Rated ${rating} of 5`,
  scan: "Scan with your phone's camera",
  scanHelp: "See our menu, news and coupons.",
  needsWifi: "Join the shop's Wi-Fi first.",
  printHelp: "Choose Print in your browser's menu.",
  notFound: "Page not found",
  findStores: "Find stores",
};

export const pageTexts: Record<Language, typeof ko> = { ko, en };
