export default {
  subtitle: "적립부터 웨이팅, 주문까지",
};
