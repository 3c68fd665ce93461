body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 20px;
  background: #d8d5ce;
  color: #26231f;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
#phone {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 40px, 844px);
  border: 0;
  border-radius: 36px;
  background: #fff;
  box-shadow: 0 12px 40px rgb(38 35 31 / 18%);
  /* Without a layer of its own, Chromium paints the frame past its rounded corners. */
  will-change: transform;
}
#panel {
  box-sizing: border-box;
  width: 520px;
  height: clamp(568px, 100vh - 40px, 844px);
  overflow-y: auto;
  padding: 24px;
  border-radius: 24px;
  background: #fff;
}
h1 {
  margin: 0;
  font: 22px Inter-Bold;
}
h2,
summary {
  margin: 18px 0 8px;
  color: #6b655e;
  font: 12px Inter-SemiBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
p {
  margin: 6px 0 0;
  color: #6b655e;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  margin-bottom: 4px;
}
button,
select,
input[type='number'] {
  padding: 7px 12px;
  border: 0;
  border-radius: 16px;
  background: #f6f4f1;
  color: inherit;
  font: 13px Inter-SemiBold;
}
button {
  margin: 0 6px 6px 0;
  cursor: pointer;
}
select {
  width: 150px;
  border-right: 10px solid transparent;
}
button:hover {
  background: #ffeedc;
}
input[type='number'] {
  width: 72px;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #dd6b0a;
}
pre {
  margin: 0;
  padding: 12px;
  overflow-x: auto;
  border-radius: 12px;
  background: #f6f4f1;
  font-size: 12px;
}
