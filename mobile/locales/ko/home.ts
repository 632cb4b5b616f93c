export default {
  subtitle: "적립부터 웨이팅, 주문까지",
  nearby: "가까운 매장",
  stores: "매장 둘러보기",
  locationOff: "위치를 켜면 가까운 매장부터 보여 드려요.",
  ad: "광고",
  adPlaceholder: "광고가 들어갈 자리예요.",
};
