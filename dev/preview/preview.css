body {
  margin: 0;
  background: light-dark(#e3dece, #3a433d);
  color: light-dark(#1b211d, #eeebe1);
  color-scheme: light dark;
  font:
    14px/20px Roboto-Regular,
    sans-serif;
}
#root {
  display: flex;
  align-items: flex-start;
  gap: 24px;
  width: max-content;
  margin: auto;
  padding: 16px 24px;
}
.column {
  width: 390px;
}
.column > h2,
.side h2 {
  margin: 0 0 8px;
  font: 16px/22px RobotoSlab-Bold;
}
.phone {
  height: clamp(568px, 100vh - 170px, 780px);
  border-radius: 24px;
  box-shadow: 0 0 0 4px #1b211d;
}
.side {
  display: grid;
  gap: 32px;
  width: 260px;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin-top: 12px;
}
:is(.controls, .side) button {
  padding: 5px 12px;
  border: 1px solid #8b9388;
  border-radius: 16px;
  background: light-dark(#fffdf8, #1b221d);
  font: inherit;
  cursor: pointer;
}
.controls input {
  accent-color: light-dark(#1b4d3a, #9ad8b2);
}
.controls output {
  width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.side ol {
  max-height: 50vh;
  margin: 0;
  padding: 0;
  overflow: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
.side li {
  margin-top: 6px;
  padding: 6px 10px;
  border-radius: 8px;
  background: light-dark(#fffdf8, #1b221d);
}
