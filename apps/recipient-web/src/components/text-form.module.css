.form {
  display: grid;
  gap: 12px;
}
