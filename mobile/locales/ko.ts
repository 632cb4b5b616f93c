export { default as cards } from "./ko/cards";
export { default as common } from "./ko/common";
export { default as home } from "./ko/home";
export { default as rule } from "./ko/rule";
export { default as staff } from "./ko/staff";
export { default as tabs } from "./ko/tabs";
