// In the browser build each of these is a script of its own, which runs while the next downloads.
import "./start/renderer";
import "./start/data";
import "./start/router";
import "./start/screens";
