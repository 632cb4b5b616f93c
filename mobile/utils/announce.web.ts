const spokenForMs = 5_000;

// Screen readers watch only regions that were in the page before their text came.
const region = document.createElement("div");
region.id = "announcements";
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(message: string): void {
  const line = document.createElement("p");
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), spokenForMs);
}
